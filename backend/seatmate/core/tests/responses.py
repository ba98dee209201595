def get_error(response):
    """Return (status code, error code, field) of an API error response."""
    body = response.json()
    return response.status_code, body["code"], body["field"]
