def assert_field_error(response, field):
    assert response.status_code == 422, response.text
    assert response.json()["message"].startswith(field), response.text


def shorten_test_id(value):
    return ascii(value)[:24]
