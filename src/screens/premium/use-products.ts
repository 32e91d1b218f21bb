import { useEffect, useState } from 'react';

import type { Product } from '@/domain/services/billing-service';
import { loadProducts } from '@/state/actions/premium-actions';
import { useApp } from '@/state/app-provider';

const PERIOD_ORDER: Product['period'][] = ['year', 'month'];

type ProductsQuery = {
  /** Empty while loading, and if the store is unavailable. */
  products: Product[];
  isLoading: boolean;
  retryLoad(): void;
};

export function useProducts(): ProductsQuery {
  const app = useApp();
  const [products, setProducts] = useState<Product[]>([]);
  const [isLoading, setIsLoading] = useState(true);

  useEffect(() => {
    if (isLoading) void loadProducts(app, setProducts).then(() => setIsLoading(false));
  }, [app, isLoading]);

  return {
    products: PERIOD_ORDER.flatMap((period) =>
      products.filter((product) => product.period === period),
    ),
    isLoading,
    retryLoad: () => setIsLoading(true),
  };
}
