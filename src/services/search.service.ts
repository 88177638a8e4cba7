import {parseAsin} from '../models/barcode/asin';
import type {SearchTerm} from '../models/barcode/searchTerm';
import type {Product, ProductSearchPage} from '../types/api';
import type {ApiClient} from './api/apiClient';

/** Fetches one page of the listings that match `term`. Only a title has more than one page. */
export async function fetchSearchPage(
  apiClient: ApiClient,
  term: SearchTerm,
  pageToken: string | null,
): Promise<ProductSearchPage> {
  if (term.type === 'title') {
    return apiClient.get('/products/search', {
      query: {q: term.title, pageToken},
    });
  }
  return {
    products: await fetchExactMatches(apiClient, term),
    nextPageToken: null,
  };
}

async function fetchExactMatches(
  apiClient: ApiClient,
  term: Exclude<SearchTerm, {type: 'title'}>,
): Promise<Product[]> {
  switch (term.type) {
    case 'barcode': {
      const responses = await Promise.all(
        term.gtins.map(upc =>
          apiClient.get('/products/by-upc/{upc}', {path: {upc}}),
        ),
      );
      return responses.flatMap(response => response.products);
    }
    case 'asin':
      return [
        await apiClient.get('/products/{asin}', {path: {asin: term.asin}}),
      ];
    case 'shortLink': {
      const {targetUrl} = await apiClient.post('/short-links/resolve', {
        body: {url: term.url},
      });
      const asin = parseAsin(targetUrl ?? '');
      return asin === null
        ? []
        : fetchExactMatches(apiClient, {type: 'asin', asin});
    }
  }
}
