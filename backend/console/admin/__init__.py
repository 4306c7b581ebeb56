from console.admin import devices, entrances, members, passes, properties, records, units

__all__ = ["devices", "entrances", "members", "passes", "properties", "records", "units"]
