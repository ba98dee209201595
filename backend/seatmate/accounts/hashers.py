from django.contrib.auth.hashers import Argon2PasswordHasher


class LowMemoryArgon2PasswordHasher(Argon2PasswordHasher):
    """Uses 19 MiB per hash instead of 100 MiB, so that a full coach can sign in at once."""

    memory_cost = 19_456
    time_cost = 2
    parallelism = 1
