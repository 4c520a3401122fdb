from tests.faults.scenario import run_fault_scenario


def test_every_acknowledged_gift_exists_exactly_once_under_faults():
    report = run_fault_scenario(client_count=16, gift_count=800, fault_count=3, seed=1)

    assert report.failures == []
    assert report.metrics["acknowledged_gifts"] == 800
    injected_faults = ("killed_workers", "cut_database_connections", "dropped_http_responses")
    assert all(report.metrics[name] > 0 for name in injected_faults), report.metrics
