import { useCallback, useEffect, useState } from "react";

import { useServices } from "@/context/ServicesContext";
import type { BillingProduct } from "@/services/billing";

import type { StoreNotice } from "./storeNotices";
import { useStoreRequest } from "./useStoreRequest";

interface ProductsQuery {
  /** Empty until the store has answered. */
  products: BillingProduct[];
  /** Set when loading has failed or timed out. */
  loadNotice: StoreNotice | null;
  loadProducts: () => Promise<void>;
}

export function useProducts(): ProductsQuery {
  const { billing } = useServices();
  const { notice, runRequest } = useStoreRequest();
  const [products, setProducts] = useState<BillingProduct[]>([]);

  const loadProducts = useCallback(
    () =>
      runRequest({
        name: "getProducts",
        timeoutMessage: "The store is taking a while to send its prices.",
        async callStore() {
          setProducts(await billing.getProducts());
          return null;
        },
      }),
    [billing, runRequest],
  );
  useEffect(() => void loadProducts(), [loadProducts]);

  return { products, loadNotice: products.length === 0 ? notice : null, loadProducts };
}
