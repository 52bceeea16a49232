from fastapi import APIRouter

from tideflats.core.context import Context
from tideflats.core.schemas import ApiModel

router = APIRouter(prefix="/operator", tags=["Operator"])


class Operator(ApiModel):
    name: str
    email: str


@router.get("")
async def get_operator(context: Context) -> Operator:
    """Who is responsible for the data that this deployment stores."""
    return Operator(name=context.settings.operator_name, email=context.settings.operator_email)
