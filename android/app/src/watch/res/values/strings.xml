<resources>
    <string name="complication_text">Web</string>
</resources>
