import pytest


@pytest.fixture
def search(client):
    def get_results(q="", **parameters):
        response = client.get("/search", query_string={"q": q, **parameters})
        assert response.status_code == 200, response.text
        return response.json

    return get_results
