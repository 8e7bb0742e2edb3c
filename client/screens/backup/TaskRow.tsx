import type { ReactElement } from "react";

import { Row, type RowProps } from "@/components/Row";
import { Spinner } from "@/components/Spinner";

/** A `Row` that shows a spinner while its task is running. */
export function TaskRow({ isBusy, ...rowProps }: RowProps & { isBusy: boolean }): ReactElement {
  return <Row {...rowProps} trailing={isBusy ? <Spinner /> : undefined} />;
}
