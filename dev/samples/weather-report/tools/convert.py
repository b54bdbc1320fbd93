"""Turns a CSV export with city and fahrenheit columns into JSON readings."""

import csv
import json
import sys
from collections import defaultdict

readings = defaultdict(list)
for row in csv.DictReader(sys.stdin):
    celsius = (float(row["fahrenheit"]) - 32) / 1.8
    readings[row["city"]].append(round(celsius, 1))

print(json.dumps(readings, indent=2))
