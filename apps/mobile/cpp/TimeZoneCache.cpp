// Hermes remembers the time zone for `Date`, and only C++ can make it look again. React Native never
// does, so this module lets `services/system/nativeSystem.ts` ask. Both projects compile this file.

#include <ReactCommon/CxxTurboModuleUtils.h>
#include <jsi/hermes-interfaces.h>

#ifdef __APPLE__
#include <CoreFoundation/CFTimeZone.h>
#endif

namespace {

using facebook::react::CallInvoker;
using facebook::react::TurboModule;
namespace jsi = facebook::jsi;

constexpr auto MODULE_NAME = "TimeZoneCache";

jsi::Value resetCache(jsi::Runtime &runtime, TurboModule &, const jsi::Value *, size_t) {
#ifdef __APPLE__
  // On iOS, `Intl` takes the zone from the system's own cache.
  CFTimeZoneResetSystem();
#endif
  if (auto *hermes = jsi::castInterface<facebook::hermes::IHermes>(&runtime)) {
    hermes->resetTimezoneCache();
  }
  return jsi::Value::undefined();
}

class TimeZoneCache : public TurboModule {
 public:
  explicit TimeZoneCache(std::shared_ptr<CallInvoker> invoker)
      : TurboModule(MODULE_NAME, std::move(invoker)) {
    methodMap_["reset"] = MethodMetadata{0, resetCache};
  }
};

// This runs as the app loads, before any JavaScript.
__attribute__((constructor)) void registerModule() {
  facebook::react::registerCxxModuleToGlobalModuleMap(
      MODULE_NAME,
      [](std::shared_ptr<CallInvoker> invoker) { return std::make_shared<TimeZoneCache>(invoker); });
}

} // namespace
