import type { ReactElement } from "react";

import { MissingRecordScreen } from "../shared/MissingRecordScreen";

export function MissingGoalScreen(): ReactElement {
  return <MissingRecordScreen title="Goal removed" recordName="goal" returnTabName="Goals" />;
}
