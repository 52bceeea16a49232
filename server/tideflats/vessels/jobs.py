import datetime as dt

from tideflats.core.jobs import ContinuousJob, Job, PeriodicJob
from tideflats.vessels.ais.feed import AisFeed, AisSettings
from tideflats.vessels.ais.storage import prune_ais_data


def create_jobs() -> list[Job]:
    jobs: list[Job] = [PeriodicJob(prune_ais_data, dt.timedelta(hours=1))]
    settings = AisSettings()
    if settings.ais_addresses:
        jobs.append(ContinuousJob(AisFeed(settings).run_feed))
    return jobs
