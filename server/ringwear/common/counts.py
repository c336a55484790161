from django.db.models import IntegerField, Subquery


class SubqueryCount(Subquery):
    """The number of rows of a queryset, which may refer to the outer query."""

    template = "(SELECT COUNT(*) FROM (%(subquery)s) AS counted_rows)"
    output_field = IntegerField()
