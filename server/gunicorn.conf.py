"""gunicorn reads this file from the working directory."""

wsgi_app = "rosette.wsgi:app"
# A threaded worker stops serving HTTP once each of its threads holds a socket.
worker_class = "gevent"
# Open sockets delay a shutdown by this many seconds.
graceful_timeout = 10
