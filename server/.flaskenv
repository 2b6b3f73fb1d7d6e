FLASK_APP=rosette.app
