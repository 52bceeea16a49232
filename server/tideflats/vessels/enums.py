from enum import StrEnum


class VesselType(StrEnum):
    CARGO = "cargo"
    CRUISE = "cruise"


class VesselStatus(StrEnum):
    INBOUND = "inbound"
    AT_BERTH = "at_berth"
    OUTBOUND = "outbound"
    SCHEDULED = "scheduled"


class MapFeatureKind(StrEnum):
    BERTH = "berth"
    ANCHORAGE = "anchorage"
    HALL = "hall"
