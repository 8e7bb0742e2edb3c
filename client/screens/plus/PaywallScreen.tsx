import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Accent } from "@/components/Headline";
import { Notice } from "@/components/Notice";
import { useServices } from "@/context/ServicesContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";
import { usePlus } from "@/hooks/usePlus";

import { FeatureList } from "./FeatureList";
import { PaywallLayout } from "./PaywallLayout";
import { PaywallLinks } from "./PaywallLinks";
import { formatPlanPrice, PlanPicker } from "./PlanPicker";
import { useProducts } from "./useProducts";
import { usePurchaseActions } from "./usePurchaseActions";

function PlusOffer(): ReactElement {
  const { storeName } = useServices().billing;
  const { products, loadNotice, loadProducts } = useProducts();
  const { activeRequestName, notice, purchaseProduct, restorePurchase } = usePurchaseActions();
  const [selectedProductId, setSelectedProductId] = useState<string>();
  const product = products.find(({ id }) => id === selectedProductId) ?? products.at(0);
  const visibleNotice = notice ?? loadNotice;
  // The button is pinned, so the choice of plan must not be hidden below the features.
  const arePlansFirst = useIsShortWindow();

  return (
    <PaywallLayout
      headline={
        <>
          See a little <Accent>further ahead</Accent>.
        </>
      }
      subtitle="Lists, lessons and widgets are always free."
      footer={
        <>
          {visibleNotice ? (
            <Notice {...visibleNotice} />
          ) : (
            <AppText variant="caption" color="textSecondary" align="center" maxScale={1.4}>
              Renews until you cancel in {storeName}.{"\n"}Check with whoever pays.
            </AppText>
          )}
          {product ? (
            <Button
              label={`Start Plus for ${formatPlanPrice(product)}`}
              isBusy={activeRequestName === "purchase"}
              disabled={activeRequestName === "restore"}
              onPress={() => purchaseProduct(product.id)}
            />
          ) : (
            <Button
              label={loadNotice ? "Try again" : "Getting prices"}
              isBusy={!loadNotice}
              onPress={loadProducts}
            />
          )}
          <PaywallLinks isRestoring={activeRequestName === "restore"} onRestore={restorePurchase} />
        </>
      }
    >
      {!arePlansFirst && <FeatureList />}
      {product && (
        <PlanPicker
          products={products}
          selectedProductId={product.id}
          onChange={setSelectedProductId}
        />
      )}
      {arePlansFirst && <FeatureList />}
    </PaywallLayout>
  );
}

function PlusConfirmation(): ReactElement {
  const navigation = useNavigation();
  useAnnouncement("You have Plus.");

  return (
    <PaywallLayout
      headline={
        <>
          You have <Accent>Plus</Accent>.
        </>
      }
      subtitle="Thank you! All of this is unlocked."
      footer={<Button label="Continue" onPress={() => navigation.goBack()} />}
    >
      <FeatureList />
      <AppText variant="caption" color="textSecondary" align="center">
        To cancel later, open Settings, then Tuckjar Plus.
      </AppText>
    </PaywallLayout>
  );
}

export function PaywallScreen(): ReactElement {
  return usePlus().isActive ? <PlusConfirmation /> : <PlusOffer />;
}
