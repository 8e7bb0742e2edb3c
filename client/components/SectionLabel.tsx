import type { ReactElement } from "react";

import { AppText, type AppTextProps } from "./AppText";

export function SectionLabel(props: AppTextProps): ReactElement {
  return <AppText variant="label" color="textSecondary" role="heading" {...props} />;
}
