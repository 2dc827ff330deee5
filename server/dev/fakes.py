from swathline.clock import Clock
from swathline.mail.message import SignInMail
from swathline.weather.forecast import Forecast


class OutboxMailer:
    """Keeps mail in memory, newest first."""

    def __init__(self) -> None:
        self.mails: list[SignInMail] = []

    def send_sign_in_mail(self, mail: SignInMail) -> None:
        self.mails.insert(0, mail)


class FixedForecastClient:
    def __init__(self, clock: Clock) -> None:
        self._clock = clock

    async def fetch_forecast(self, lat: float, lon: float) -> Forecast:
        hour = self._clock.get_time().replace(minute=0, second=0, microsecond=0)
        return Forecast(wind_mph=6, wind_dir="NW", temp_f=68, forecast_at=hour)
