import {useCallback, useEffect, useState} from 'react';
import {useServices} from '../../../context/ServicesContext';
import type {Product, ProductId} from '../../../services/Billing';

export interface ProductSelection {
  status: 'loading' | 'ready' | 'unavailable';
  /** Yearly first. Empty unless `status` is `ready`. */
  products: Product[];
  selectedProduct: Product | undefined;
  selectProduct(productId: ProductId): void;
  loadProducts(): void;
}

const PERIOD_ORDER: Record<Product['period'], number> = {year: 0, month: 1};

function sortProducts(products: Product[]): Product[] {
  return [...products].sort(
    (left, right) => PERIOD_ORDER[left.period] - PERIOD_ORDER[right.period],
  );
}

/** Loads the store's products. The first is selected until the member chooses. */
export function useProducts(): ProductSelection {
  const {billing} = useServices();
  const [status, setStatus] = useState<ProductSelection['status']>('loading');
  const [products, setProducts] = useState<Product[]>([]);
  const [selectedId, setSelectedId] = useState<ProductId | null>(null);

  const loadProducts = useCallback(async () => {
    setStatus('loading');
    const storeProducts = await billing.getProducts().catch(() => []);
    setProducts(sortProducts(storeProducts));
    setStatus(storeProducts.length > 0 ? 'ready' : 'unavailable');
  }, [billing]);

  useEffect(() => {
    loadProducts();
  }, [loadProducts]);

  return {
    status,
    products,
    selectedProduct: products.find(({id}) => id === selectedId) ?? products[0],
    selectProduct: setSelectedId,
    loadProducts,
  };
}
