"""The health check route."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from app.dependencies import ServicesDep
from app.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def check_health(services: ServicesDep) -> Health:
    """Succeed when the database answers."""
    await services.database.execute(select(1))
    return Health(status="ok")
