{# The console has no command palette. #}
