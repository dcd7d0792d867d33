from dinavani.cli import app

app()
