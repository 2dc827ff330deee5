"""Enqueues sign-in mail for the Celery worker."""

import logging
from dataclasses import asdict
from http import HTTPStatus

from celery import Celery
from kombu.exceptions import OperationalError

from swathline.errors import ApiError
from swathline.mail.message import SIGN_IN_LIFETIME, SignInMail

SEND_MAIL_TASK = "send_sign_in_mail"
BROKER_TIMEOUT_S = 3

logger = logging.getLogger(__name__)


class QueueMailer:
    def __init__(self, redis_url: str) -> None:
        self._celery = Celery(broker=redis_url, set_as_current=False)
        # A request is waiting, so an unreachable broker must fail soon.
        self._celery.conf.broker_transport_options = {
            "max_retries": 0,
            "socket_connect_timeout": BROKER_TIMEOUT_S,
            "socket_timeout": BROKER_TIMEOUT_S,
        }
        self._celery.conf.task_publish_retry_policy = {"max_retries": 1}

    def send_sign_in_mail(self, mail: SignInMail) -> None:
        try:
            self._celery.send_task(
                SEND_MAIL_TASK,
                kwargs=asdict(mail),
                expires=SIGN_IN_LIFETIME.total_seconds(),
            )
        except OperationalError as error:
            logger.error("Mail queue unavailable: %s", error)
            raise ApiError(
                HTTPStatus.SERVICE_UNAVAILABLE,
                "mail_unavailable",
                "The sign-in mail could not be queued; retry the request later.",
            ) from error
