<!doctype html>
<title>Stands in for the web build, so that its routes exist</title>
