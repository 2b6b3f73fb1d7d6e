"""Image in, findings out. Imports neither Flask nor SQLAlchemy."""

import os

# ONNX Runtime reads this variable when it is imported; its API call for the same comes too late.
os.environ["ORT_DISABLE_TELEMETRY"] = "1"
