<resources>
    <!-- The dark theme's tokens, as in src/ui/theme.ts. -->
    <color name="background">#0E1116</color>
    <color name="accent">#8AB0FF</color>
</resources>
