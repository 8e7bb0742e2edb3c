import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { useServices } from "@/context/ServicesContext";

import { PERMISSION_MESSAGE } from "./reminderMessages";

export function PermissionCard(): ReactElement {
  const { linkOpener } = useServices();

  return (
    <Card>
      <Notice tone="warning" message={PERMISSION_MESSAGE} />
      <AppText variant="caption" color="textSecondary">
        Allow them in your phone’s settings, then come back and turn reminders on.
      </AppText>
      <Button
        label="Open phone settings"
        icon="external-link"
        variant="secondary"
        size="small"
        onPress={() => linkOpener.openSystemSettings()}
      />
    </Card>
  );
}
