from urllib.parse import urlsplit

import pytest
from django.conf import settings
from django.db import connection

from dev.production_stack import ProductionStack


@pytest.fixture(scope="session")
def stopped_stack(django_db_setup, tmp_path_factory):
    url = urlsplit(settings.DATABASE_URL)
    test_database_url = f"postgres://{url.netloc}/{connection.settings_dict['NAME']}?{url.query}"
    stack = ProductionStack(tmp_path_factory.mktemp("stack"), test_database_url)
    stack.run_command("collectstatic", "--no-input")
    yield stack
    stack.kill_all()


@pytest.fixture
def stack(stopped_stack, transactional_db):
    stopped_stack.start_all()
    yield stopped_stack
    # Their periodic queries would deadlock with the truncation of the tables.
    stopped_stack.kill_process("beat")
    stopped_stack.kill_process("worker")
