"""The Celery application: `celery -A dozemark.worker worker --beat`."""

from celery import Celery
from celery.schedules import crontab

from dozemark.database import build_sqlalchemy_url
from dozemark.jobs import run_job
from dozemark.pruning import prune_expired_rows
from dozemark.settings import Settings, load_settings


def get_broker_url(settings: Settings) -> str:
    database_url = build_sqlalchemy_url(settings.database_url).render_as_string(hide_password=False)
    return settings.celery_broker_url or f"sqla+{database_url}"


app = Celery("dozemark", broker=get_broker_url(load_settings()))


@app.task
def sync_catalog() -> None:
    run_job(lambda services: services.catalog_sync.run_sync_if_due())


@app.task
def prune_database() -> None:
    run_job(lambda services: prune_expired_rows(services.database))


app.conf.beat_schedule = {
    # A sync is due once a day. Checking hourly resumes a failed run sooner.
    "sync-catalog": {"task": sync_catalog.name, "schedule": crontab(minute=17)},
    "prune-database": {"task": prune_database.name, "schedule": crontab(minute=47)},
}
