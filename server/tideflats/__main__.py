from tideflats.cli import main

main()
