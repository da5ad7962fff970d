from flask_wtf.file import FileField, FileRequired
from wtforms import BooleanField

from kargha.admin.forms.base import StaffForm


class ProductFileForm(StaffForm):
    file = FileField("Product file", [FileRequired()], render_kw={"accept": ".csv,.tsv,.txt"})
    should_update_stock = BooleanField("Also overwrite the stock of existing sizes")
