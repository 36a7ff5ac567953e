<resources>
    <!-- The light theme's tokens, as in src/ui/theme.ts. -->
    <color name="background">#F5F4F0</color>
    <color name="accent">#1F4FB8</color>

    <color name="ic_launcher_background">#1F4FB8</color>
</resources>
