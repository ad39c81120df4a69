from io import BytesIO

from openpyxl import Workbook

from kitroll.services.imports.preview import ImportRequest, preview_attendees, preview_items


def create_request(content, **options):
    return ImportRequest(content.encode() if isinstance(content, str) else content, **options)


def import_attendees(content, **options):
    return preview_attendees(create_request(content, **options))


def import_items(content, **options):
    return preview_items(create_request(content, **options))


def get_values(preview):
    return [tuple(row.model_dump().values()) for row in preview.rows]


def get_names(preview):
    return [row.name for row in preview.rows]


def get_skip_reasons(preview):
    return {row.row_number: row.reason for row in preview.skipped}


def build_workbook(**rows_by_worksheet):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for title, rows in rows_by_worksheet.items():
        worksheet = workbook.create_sheet(title)
        for row in rows:
            worksheet.append(row)
    return workbook


def serialize_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_xlsx(**rows_by_worksheet):
    return serialize_workbook(build_workbook(**rows_by_worksheet))
