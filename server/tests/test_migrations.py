from io import StringIO

from alembic import command

from dev.database import create_alembic_config, create_temporary_database


def test_migrations_match_the_models_after_a_downgrade_and_upgrade():
    with create_temporary_database() as database_url:
        config = create_alembic_config(database_url)
        config.stdout = StringIO()
        command.downgrade(config, "base")
        command.upgrade(config, "head")
        command.check(config)
    assert "No new upgrade operations" in config.stdout.getvalue()
