from rest_framework.exceptions import APIException


class CellError(Exception):
    """A cell cannot be read as written. fallback, unless None, is the part that can be kept."""

    def __init__(self, cause: str, fallback: object = None) -> None:
        super().__init__(cause)
        self.cause = cause
        self.fallback = fallback


class CsvFileError(APIException):
    status_code = 400


class FileTooLargeError(CsvFileError):
    status_code = 413
    default_code = "csv_too_large"
    default_detail = "file exceeds 20 MB."


class TooManyRowsError(CsvFileError):
    status_code = 413
    default_code = "csv_too_many_rows"
    default_detail = "file has more than 100,000 data rows."


class EncodingError(CsvFileError):
    default_code = "csv_not_utf8"
    default_detail = "file is not UTF-8 text. Save it as CSV UTF-8."


class NoRowsError(CsvFileError):
    default_code = "csv_empty"
    default_detail = "file has no data rows."


class MissingHeaderError(CsvFileError):
    default_code = "csv_missing_header"
    default_detail = "file has no header row with the columns Artist, Title and release_id."


class DuplicateColumnError(CsvFileError):
    default_code = "csv_duplicate_column"
    default_detail = "file has two columns for the same record field."


class WantlistError(CsvFileError):
    default_code = "csv_wantlist"
    default_detail = "file is a Discogs wantlist export, not a collection export."


class QuotingError(CsvFileError):
    default_code = "csv_broken_quoting"
    default_detail = "file has too many rows with unbalanced quotation marks."
