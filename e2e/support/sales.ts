/** Changes a user's seller account at the fake Amazon. */
import {expect} from '@playwright/test';

import type {MarketplaceId, SalesImport} from '../../src/types/api';
import {devClient, type Session} from './devServer';
import {createUserClient} from './records';

interface Units {
  asin: string;
  quantity: number;
}

interface Sale extends Units {
  price: string;
  ageDays?: number;
  marketplaceId?: MarketplaceId;
}

/** Returns the order id. */
export async function sellUnits({email}: Session, sale: Sale) {
  const {data} = await devClient.post<{orderId: string}>('/sales', {
    email,
    ...sale,
  });
  return data.orderId;
}

export async function refundUnit({email}: Session, orderId: string) {
  await devClient.post('/refunds', {email, orderId});
}

export async function addStock({email}: Session, units: Units) {
  await devClient.post('/shipments', {email, ...units});
}

export async function denyFinanceRole({email}: Session) {
  await devClient.put('/finance-role', {email, isGranted: false});
}

/** Starts an import from outside the app, and waits until it has ended. */
export async function importSales(session: Session) {
  const client = createUserClient(session);
  await client.post('/sales/import', {});
  await expect
    .poll(
      async () => (await client.get<SalesImport>('/sales/import')).data.status,
      {timeout: 60_000},
    )
    .not.toBe('running');
}
