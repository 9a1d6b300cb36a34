from samaan.core.cache import FallbackRedisCache


def test_value_is_kept_in_process_memory_while_redis_is_unreachable(tmp_path):
    cache = FallbackRedisCache(f"unix://{tmp_path}/missing.sock", {})

    cache.set("history", [1.0], 60)

    assert cache.get("history", []) == [1.0]
