"""The finances and FBA inventory of one seller, as respx routes."""

from datetime import UTC, datetime, timedelta

import httpx


class FakeSeller:
    def __init__(self, router):
        self.transactions = []
        self.inventory = []
        self.page_size = 500
        # The next calls get these responses. None stands for a normal response.
        self.transaction_responses = []
        self.inventory_responses = []
        self.transactions_route = router.get(path="/finances/2024-06-19/transactions").mock(
            side_effect=self.list_transactions
        )
        self.inventory_route = router.get(path="/fba/inventory/v1/summaries").mock(
            side_effect=self.list_inventory
        )

    def get_transaction_queries(self):
        return [dict(call.request.url.params) for call in self.transactions_route.calls]

    def list_transactions(self, request):
        if self.transaction_responses and (response := self.transaction_responses.pop(0)):
            return response
        start = datetime.fromisoformat(request.url.params["postedAfter"])
        end = datetime.fromisoformat(request.url.params["postedBefore"])
        if end > datetime.now(UTC) - timedelta(minutes=2) or end - start > timedelta(days=180):
            return httpx.Response(400)
        page, next_token = self._paginate(
            request,
            [
                transaction
                for transaction in self.transactions
                if start <= datetime.fromisoformat(transaction["postedDate"]) < end
            ],
        )
        return httpx.Response(
            200, json={"payload": {"transactions": page, "nextToken": next_token}}
        )

    def list_inventory(self, request):
        if self.inventory_responses and (response := self.inventory_responses.pop(0)):
            return response
        page, next_token = self._paginate(request, self.inventory)
        body = {"payload": {"inventorySummaries": page}, "pagination": {"nextToken": next_token}}
        return httpx.Response(200, json=body)

    def _paginate(self, request, elements):
        start = int(request.url.params.get("nextToken", 0))
        end = start + self.page_size
        return elements[start:end], str(end) if end < len(elements) else None
