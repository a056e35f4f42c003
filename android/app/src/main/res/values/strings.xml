<resources>
    <string name="app_name">Memory Porch</string>
</resources>
