<resources>
    <!-- The background and accentText colors of src/ui/theme.ts. -->
    <color name="background">#ffffff</color>
    <color name="accent">#8A6100</color>

    <color name="launcher_background">#16171a</color>
</resources>
