"""The production worker: `celery --app swathline.worker worker --beat`."""

from datetime import timedelta

from celery import Celery

from swathline.clock import SystemClock
from swathline.database import create_database_engine
from swathline.mail.message import SignInMail
from swathline.mail.queue import SEND_MAIL_TASK
from swathline.mail.smtp import deliver_mail
from swathline.purge import purge_expired_rows
from swathline.settings import WorkerSettings

PURGE_TASK = "purge_expired_tokens"
PURGE_INTERVAL = timedelta(hours=1)
MAXIMUM_RETRY_DELAY_S = 60

settings = WorkerSettings()
engine = create_database_engine(settings.database_url)

app = Celery(broker=settings.redis_url)
app.conf.beat_schedule = {PURGE_TASK: {"task": PURGE_TASK, "schedule": PURGE_INTERVAL}}


# Retries end when the task expires, which it does together with its link.
@app.task(
    name=SEND_MAIL_TASK,
    autoretry_for=(OSError,),
    retry_backoff=True,
    retry_backoff_max=MAXIMUM_RETRY_DELAY_S,
    max_retries=None,
)
def send_sign_in_mail(recipient: str, link: str, code: str) -> None:
    deliver_mail(settings, SignInMail(recipient, link, code))


@app.task(name=PURGE_TASK)
def purge_expired_tokens() -> None:
    purge_expired_rows(engine, SystemClock().get_time())
