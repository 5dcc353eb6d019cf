EMAIL = "reader@example.com"
TIMEOUT_SEC = 60
