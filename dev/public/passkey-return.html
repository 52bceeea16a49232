<!doctype html>
<title>Returning to the preview</title>
