import ast
from graphlib import TopologicalSorter

import pytest

from tests.helpers import SERVER_DIRECTORY

# Lowest first. A package imports only the layers before its own; top-level modules are below all.
PACKAGE_LAYERS = [
    {"events"},
    {"users"},
    {"auth"},
    {"credentials", "ledger"},
    {"groups"},
    {"blocks", "sockets"},
    {"notifications"},
    {"gifts"},
    {"invites", "requests", "rankings", "photos"},
    {"administration", "insights", "wallet", "exports"},
    {"reports"},
    {"accounts"},
    {"pages"},
    {"audit", "operations"},
]
COMPOSITION_MODULES = {"app", "main", "openapi"}
MODULE_KIND_ORDER = ["models", "service", "router"]
PURE_MODULES = [
    "nods.ledger.allowance",
    "nods.ledger.points",
    "nods.users.tiers",
    "nods.rankings.weeks",
    "nods.rankings.winners",
]


def get_module_name(path):
    return ".".join(path.relative_to(SERVER_DIRECTORY).with_suffix("").parts).removesuffix(
        ".__init__"
    )


MODULE_PATHS = {get_module_name(path): path for path in (SERVER_DIRECTORY / "nods").rglob("*.py")}


def parse_imports(path):
    imported_names = set()
    for node in ast.walk(ast.parse(path.read_text(encoding="utf-8"))):
        if isinstance(node, ast.Import):
            imported_names.update(alias.name for alias in node.names)
        elif isinstance(node, ast.ImportFrom):
            assert node.level == 0, f"{path}:{node.lineno} has a relative import"
            for alias in node.names:
                submodule = f"{node.module}.{alias.name}"
                imported_names.add(submodule if submodule in MODULE_PATHS else node.module)
    return imported_names


IMPORTS = {module: parse_imports(path) for module, path in MODULE_PATHS.items()}
INTERNAL_IMPORTS = [
    (importer, imported)
    for importer, imported_names in IMPORTS.items()
    for imported in imported_names & MODULE_PATHS.keys()
]


def get_package(module):
    return module.partition(".")[2].partition(".")[0]


def get_layer_index(module):
    package = get_package(module)
    if package in COMPOSITION_MODULES:
        return len(PACKAGE_LAYERS)
    return next((index for index, layer in enumerate(PACKAGE_LAYERS) if package in layer), -1)


def get_kind_index(module):
    kind = module.rpartition(".")[2].rpartition("_")[2]
    return MODULE_KIND_ORDER.index(kind) if kind in MODULE_KIND_ORDER else None


def collect_libraries(module):
    libraries = set()
    for imported in IMPORTS[module]:
        libraries |= (
            collect_libraries(imported) if imported in IMPORTS else {imported.partition(".")[0]}
        )
    return libraries


def test_every_package_has_a_layer():
    packages = {path.parent.name for path in (SERVER_DIRECTORY / "nods").glob("*/__init__.py")}

    assert packages - set().union(*PACKAGE_LAYERS) == set()


def test_packages_import_only_lower_layers():
    violations = [
        (importer, imported)
        for importer, imported in INTERNAL_IMPORTS
        if get_package(importer) != get_package(imported)
        and get_layer_index(importer) <= get_layer_index(imported) != -1
        and not {get_package(importer), get_package(imported)} <= COMPOSITION_MODULES
    ]

    assert violations == []


def test_models_do_not_import_services_and_services_do_not_import_routers():
    violations = [
        (importer, imported)
        for importer, imported in INTERNAL_IMPORTS
        if None not in (get_kind_index(importer), get_kind_index(imported))
        and get_kind_index(importer) < get_kind_index(imported)
    ]

    assert violations == []


def test_modules_form_no_import_cycle():
    sorted_modules = set(TopologicalSorter(IMPORTS).static_order())

    assert sorted_modules >= MODULE_PATHS.keys()


def test_production_code_imports_no_development_code():
    violations = [
        (importer, imported)
        for importer, imported_names in IMPORTS.items()
        for imported in imported_names
        if imported.partition(".")[0] in {"dev", "tests", "benchmarks"}
    ]

    assert violations == []


@pytest.mark.parametrize("module", PURE_MODULES)
def test_pure_rules_import_no_web_or_database_library(module):
    assert collect_libraries(module) & {"fastapi", "starlette", "sqlalchemy", "sqlmodel"} == set()
