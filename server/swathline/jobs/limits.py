"""Limits of a backup. The app's `utils/limits.js` enforces the same field limits."""

from swathline.transfers.json_body import JsonLimits

MAXIMUM_UPLOAD_BYTES = 32 * 1024 * 1024
UPLOAD_LIMITS = JsonLimits(
    byte_count=64 * 1024 * 1024,
    # A job at every other limit has fewer than 200,000.
    string_count=250_000,
    # One for each vertex; the outline of 500,000 points has about 1,125,000.
    array_count=1_250_000,
    # Passes, days, weather readings and the like.
    object_count=50_000,
    # Two for each vertex, and up to eight for each point.
    value_count=6_750_000,
)
MAXIMUM_POINT_COUNT = 500_000
MAXIMUM_PASS_COUNT = 5_000
MAXIMUM_PRODUCT_COUNT = 20
MAXIMUM_WEATHER_READING_COUNT = 200
MAXIMUM_LOAD_COUNT = 500
MAXIMUM_SHORT_TEXT_LENGTH = 120
MAXIMUM_CUSTOMER_LENGTH = 300
MAXIMUM_NOTES_LENGTH = 5_000

# Higher levels take several times as long on point columns and save little.
GZIP_LEVEL = 2
