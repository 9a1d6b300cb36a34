from django.core.files.uploadedfile import SimpleUploadedFile

HEADER = "Date,Description,Category,Cost,Currency,Ananya R,Rohan M,Kabir"
ROWS = [
    "2026-03-04,Dinner,Dining out,1500.00,INR,1000.00,-500.00,-500.00",
    "2026-03-14,Auto,Taxi,90.50,INR,-45.25,45.25,0.00",
    "2026-04-02,Kabir paid Ananya R,Payment,200.00,INR,-200.00,0.00,200.00",
]
FOOTER = "2026-05-01,Total balance, , ,INR,754.75,-454.75,-300.00"
EXPORT_TEXT = "\n".join([HEADER, "", *ROWS, "", FOOTER, ""])
FOOTER_BALANCES = [75_475, -45_475, -30_000]


def build_export_text(*rows):
    return "\n".join([HEADER, *rows])


def post_file(client, path, text, **fields):
    file = SimpleUploadedFile("export.csv", text.encode())
    return client.post(path, {"file": file, **fields}, format="multipart")
