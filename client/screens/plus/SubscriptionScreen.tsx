import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { RowGroup } from "@/components/Card";
import { Accent, Headline } from "@/components/Headline";
import { Icon } from "@/components/Icon";
import { MascotRemark } from "@/components/MascotRemark";
import { Notice } from "@/components/Notice";
import { Row } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { Spinner } from "@/components/Spinner";
import { showToast } from "@/components/Toast";
import { useServices } from "@/context/ServicesContext";
import { useToday } from "@/context/TodayContext";
import { toIsoDate, type IsoDate } from "@/domain/dates";
import { formatShortDate } from "@/domain/format/dateFormat";
import { usePlus, type PlusState } from "@/hooks/usePlus";

import { usePurchaseActions } from "./usePurchaseActions";
import { PaywallButton } from "../shared/PaywallButton";

interface StatusText {
  prefix: string;
  accent: string;
  remark: string;
}

function getStatusText({ isActive, hasEnded, expiresAt }: PlusState, today: IsoDate): StatusText {
  const expirationDate = expiresAt === null ? null : toIsoDate(new Date(expiresAt));
  if (isActive) {
    // In a grace period the store grants access after the expiration date.
    const remark =
      expirationDate !== null && expirationDate >= today
        ? `It’s paid for until ${formatShortDate(expirationDate, today)}, and renews then unless you’ve canceled.`
        : "It renews by itself unless you’ve canceled. The store shows your next payment.";
    return { prefix: "Your Plus is ", accent: "active", remark };
  }
  if (hasEnded) {
    const remark = "Your lists, photos and bills are all still here.";
    return { prefix: "Your Plus ", accent: "has ended", remark };
  }
  const remark = "Lists, lessons and widgets are always free. Plus adds planning tools and photos.";
  return { prefix: "You’re using Tuckjar ", accent: "for free", remark };
}

export function SubscriptionScreen(): ReactElement {
  const navigation = useNavigation();
  const { billing, linkOpener } = useServices();
  const plus = usePlus();
  const { prefix, accent, remark } = getStatusText(plus, useToday());
  const { activeRequestName, notice, restorePurchase } = usePurchaseActions();

  function openManagementPage(): void {
    linkOpener.openExternalUrl(billing.managementUrl).catch(() =>
      showToast({
        tone: "error",
        message: `That didn’t open. Look for Subscriptions in ${billing.storeName}.`,
      }),
    );
  }

  return (
    <Screen
      title="Tuckjar Plus"
      footer={
        (notice || !plus.isActive) && (
          <>
            {notice && <Notice {...notice} />}
            {!plus.isActive && <PaywallButton />}
          </>
        )
      }
    >
      <Headline>
        {prefix}
        <Accent>{accent}</Accent>.
      </Headline>
      <MascotRemark>{remark}</MascotRemark>
      <RowGroup>
        <Row
          icon="credit-card"
          label={plus.isActive ? "Manage or cancel" : "Manage subscription"}
          description={`Opens ${billing.storeName}`}
          trailing={<Icon name="external-link" size={16} color="textSecondary" />}
          onPress={openManagementPage}
        />
        <Row
          icon="refresh-cw"
          label="Restore purchase"
          description="For a new phone or a reinstall"
          trailing={activeRequestName && <Spinner />}
          onPress={restorePurchase}
        />
      </RowGroup>
      <RowGroup>
        <Row icon="file-text" label="Terms" onPress={() => navigation.navigate("PlusTerms")} />
        <Row icon="shield" label="Privacy" onPress={() => navigation.navigate("About")} />
      </RowGroup>
    </Screen>
  );
}
