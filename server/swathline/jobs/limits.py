"""Limits of a backup. The app's `utils/limits.js` enforces the same field limits."""

MAXIMUM_UPLOAD_BYTES = 32 * 1024 * 1024
MAXIMUM_DECOMPRESSED_BYTES = 64 * 1024 * 1024
# Member names and text values; a job at every other limit has fewer than 200,000.
MAXIMUM_STRING_COUNT = 250_000
MAXIMUM_POINT_COUNT = 500_000
MAXIMUM_PASS_COUNT = 5_000
MAXIMUM_PRODUCT_COUNT = 20
MAXIMUM_WEATHER_READING_COUNT = 200
MAXIMUM_SHORT_TEXT_LENGTH = 120
MAXIMUM_CUSTOMER_LENGTH = 300
MAXIMUM_NOTES_LENGTH = 5_000

# Higher levels take several times as long on point columns and save little.
GZIP_LEVEL = 2
