"""Flask extensions, bound to an application by `create_app`."""

from flask_jwt_extended import JWTManager
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_mail import Mail
from flask_migrate import Migrate
from flask_socketio import SocketIO
from flask_sqlalchemy import SQLAlchemy

from rosette.config import SERVER_DIRECTORY
from rosette.database import Base

db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})
migrate = Migrate(directory=str(SERVER_DIRECTORY / "migrations"))
jwt = JWTManager()
limiter = Limiter(key_func=get_remote_address)
mail = Mail()
socketio = SocketIO()
