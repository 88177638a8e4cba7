/** Reads a user's data from outside the app. */
import axios from 'axios';
import Papa from 'papaparse';

import type {BuyItemPage} from '../../src/types/api';
import {API_URL} from './addresses';
import type {Session} from './devServer';

export function createUserClient({tokens}: Session) {
  return axios.create({
    baseURL: API_URL,
    headers: {Authorization: `Bearer ${tokens.accessToken}`},
    proxy: false,
  });
}

/** Returns the first page of the server's items, tombstones included. */
export async function fetchServerItems(session: Session) {
  const {data} = await createUserClient(session).get<BuyItemPage>('/items');
  return data.items;
}

/** Returns each row after the header, keyed by column name. */
export function parseCsv(content: string) {
  return Papa.parse<Record<string, string>>(content, {header: true}).data;
}
