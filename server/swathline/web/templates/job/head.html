<link rel="stylesheet" href="/static/job.css">
<link rel="stylesheet" href="/static/map.css">
<link rel="stylesheet" href="/static/print.css" media="print">
<script src="/static/job.js"></script>
