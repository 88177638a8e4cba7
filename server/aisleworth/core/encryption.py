"""Protection of secrets at rest: encryption if they are needed again, hashing otherwise."""

import base64
import hashlib
import secrets

from cryptography.fernet import Fernet
from pydantic import SecretStr

TOKEN_BYTE_COUNT = 32


class Cipher:
    def __init__(self, secret: SecretStr) -> None:
        key = hashlib.sha256(secret.get_secret_value().encode()).digest()
        self._fernet = Fernet(base64.urlsafe_b64encode(key))

    def encrypt(self, plaintext: str) -> str:
        return self._fernet.encrypt(plaintext.encode()).decode()

    def decrypt(self, ciphertext: str) -> str:
        return self._fernet.decrypt(ciphertext).decode()


def generate_token() -> str:
    return secrets.token_urlsafe(TOKEN_BYTE_COUNT)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
