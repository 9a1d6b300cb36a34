from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

WEEKLY_REFRESH_TIME = time(9)


def get_next_weekly_refresh(instant: datetime, time_zone: str) -> datetime:
    """Return the first Monday 09:00 in `time_zone` that is later than `instant`."""
    zone = ZoneInfo(time_zone)
    local_date = instant.astimezone(zone).date()
    monday = local_date - timedelta(days=local_date.weekday())
    refresh_at = datetime.combine(monday, WEEKLY_REFRESH_TIME, zone)
    return refresh_at if refresh_at > instant else refresh_at + timedelta(weeks=1)
