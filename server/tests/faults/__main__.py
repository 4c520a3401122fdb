"""The full fault run: `npm run test:faults`."""

import argparse
import sys
import time

from tests.faults.scenario import run_fault_scenario


def main():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--client-count", type=int, default=64)
    parser.add_argument("--gift-count", type=int, default=20_000)
    parser.add_argument("--fault-count", type=int, default=30)
    parser.add_argument("--seed", type=int, default=1)
    options = vars(parser.parse_args())

    started_at = time.monotonic()
    report = run_fault_scenario(**options)
    duration = {"duration_seconds": round(time.monotonic() - started_at)}
    for name, value in (options | report.metrics | duration).items():
        print(f"{name:<28}{value:>8,}")
    for failure in report.failures:
        print(failure)
    print(f"Fault run {'failed' if report.failures else 'passed'}")
    return 1 if report.failures else 0


if __name__ == "__main__":
    sys.exit(main())
