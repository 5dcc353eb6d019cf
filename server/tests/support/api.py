def get_error(response):
    return response.status_code, response.json()["code"]


def build_auth_header(token):
    return {"Authorization": f"Bearer {token}"}
