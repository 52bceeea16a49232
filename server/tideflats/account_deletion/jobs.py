from tideflats.core.jobs import Job


def create_jobs() -> list[Job]:
    return []
