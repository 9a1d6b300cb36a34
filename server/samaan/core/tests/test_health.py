def test_health_returns_200_without_a_token(client, db):
    assert client.get("/health").status_code == 200
